import { Banner } from '../../components/index.js';
import { getErrorMessage } from '../../config/errorMessages.js';

const RequestErrorBanner = ({ error }) =>
  error.code === 'offline' ? (
    <Banner
      tone="danger"
      icon="cloud-offline"
      title="Offline"
      message="Check your connection and try again."
    />
  ) : (
    <Banner tone="danger" message={getErrorMessage(error)} />
  );

export default RequestErrorBanner;
