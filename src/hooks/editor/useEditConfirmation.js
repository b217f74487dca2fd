import { getEditWarning } from '@chalkbill/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useDialog } from '../../context/index.js';

/**
 * Asks once before a sent document is edited: on opening, or at the first save
 * if another phone sent it meanwhile.
 */
export const useEditConfirmation = storedDocument => {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const isConfirmedRef = useRef(false);

  const confirmEdit = async () => {
    const message = storedDocument && getEditWarning(storedDocument);
    if (!message || isConfirmedRef.current) {
      return true;
    }
    isConfirmedRef.current = await confirm({
      title: `Edit ${storedDocument.number}?`,
      message,
      confirmLabel: 'Edit anyway',
      tone: 'warning',
      icon: 'create-outline',
    });
    return isConfirmedRef.current;
  };

  const handleOpen = useEffectEvent(async () => {
    if (!(await confirmEdit())) {
      navigation.goBack();
    }
  });

  useEffect(() => {
    handleOpen();
  }, []);

  return confirmEdit;
};
