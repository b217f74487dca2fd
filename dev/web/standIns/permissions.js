const STATUS_BY_STATE = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undetermined',
};

const checkPermission = async name => {
  const { state } = await navigator.permissions.query({ name });
  return STATUS_BY_STATE[state];
};

const requestMicrophone = async () => {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach(track => track.stop());
    return 'granted';
  } catch (error) {
    return error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }
};

// The file chooser stands in for the camera, so there is nothing to prompt for.
const requestCamera = async () =>
  (await checkPermission('camera')) === 'denied' ? 'denied' : 'granted';

export const permissions = {
  checkPermission,
  requestPermission: name =>
    name === 'microphone' ? requestMicrophone() : requestCamera(),
  openSettings: async () =>
    // eslint-disable-next-line no-alert -- a page cannot open the browser's settings
    window.alert(
      'A phone opens its settings here. In a browser, use the icon beside the address bar.',
    ),
};
