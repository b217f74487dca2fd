import Banner from '../../molecules/Banner.js';

const PermissionNotice = ({ icon, message, permission }) =>
  permission.isDenied && (
    <Banner
      icon={icon}
      message={message}
      actionLabel="Open settings"
      onAction={permission.openSettings}
    />
  );

export default PermissionNotice;
