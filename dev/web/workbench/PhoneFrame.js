import Ionicons from '@react-native-vector-icons/ionicons/static';
import { useDeviceSetting } from './useDeviceSetting.js';

const PhoneFrame = ({ frameRef }) => {
  const [isAirplaneMode] = useDeviceSetting('airplaneMode');
  const networkIcons = isAirplaneMode ? ['airplane'] : ['cellular', 'wifi'];

  return (
    <div className="phone">
      <iframe ref={frameRef} title="Chalkbill" src="/" allow="microphone" />
      <div className="status-bar" aria-hidden>
        <span>9:41</span>
        <span>
          {networkIcons.map(name => (
            <Ionicons key={name} name={name} size={16} color="white" />
          ))}
          <Ionicons name="battery-full" size={22} color="white" />
        </span>
      </div>
      <div className="camera-cutout" />
      <div className="home-indicator" />
    </div>
  );
};

export default PhoneFrame;
