import { useMemo, useState } from 'react';
import { DialogContext } from '../../context/index.js';
import Dialog from './Dialog.js';
import OverlayHost from './OverlayHost.js';

const createDialogApi = enqueueRequest => {
  const pendingTitles = new Set();

  const choose = async dialogProps => {
    // A double tap requests the same dialog twice; the duplicate is canceled.
    if (pendingTitles.has(dialogProps.title)) {
      return null;
    }
    pendingTitles.add(dialogProps.title);
    const value = await new Promise(resolve =>
      enqueueRequest({ dialogProps, resolve }),
    );
    pendingTitles.delete(dialogProps.title);
    return value;
  };

  const confirm = async ({ confirmLabel = 'Continue', ...dialogProps }) => {
    const variant = dialogProps.tone === 'danger' ? 'danger' : 'primary';
    const options = [{ label: confirmLabel, value: true, variant }];
    return (await choose({ ...dialogProps, options })) === true;
  };

  return { choose, confirm };
};

/**
 * Shows one dialog at a time; later requests wait in a queue. OverlayHost is
 * inside the context so that the content of a sheet can open a dialog too.
 */
const DialogProvider = ({ children }) => {
  const [requests, setRequests] = useState([]);
  const dialogApi = useMemo(
    () =>
      createDialogApi(request => setRequests(current => [...current, request])),
    [],
  );
  const [activeRequest] = requests;

  const handleSelect = value => {
    setRequests(current =>
      current.filter(request => request !== activeRequest),
    );
    activeRequest.resolve(value);
  };

  return (
    <DialogContext value={dialogApi}>
      <OverlayHost>
        {children}
        {activeRequest && (
          <Dialog {...activeRequest.dialogProps} onSelect={handleSelect} />
        )}
      </OverlayHost>
    </DialogContext>
  );
};

export default DialogProvider;
