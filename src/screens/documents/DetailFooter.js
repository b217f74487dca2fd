import { useEffect, useState } from 'react';
import { Button } from '../../components/index.js';
import ButtonPair from '../../components/organisms/sending/ButtonPair.js';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** `actions` come from `useDocumentCommands`; the first is the next step. */
const DetailFooter = ({ actions }) => {
  const [nextAction] = actions;
  const undoAction = actions.find(({ id }) => id === 'undoReceived');
  // The following step takes this button's position, so a double tap would run both.
  const [isThrottled, setIsThrottled] = useState(false);

  useEffect(() => {
    if (isThrottled) {
      const timer = setTimeout(
        () => setIsThrottled(false),
        DOUBLE_TAP_INTERVAL_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isThrottled]);

  const runAction = action => {
    setIsThrottled(true);
    action.onPress();
  };

  return (
    <ButtonPair
      secondary={
        undoAction && (
          <Button
            label="Undo"
            variant="secondary"
            disabled={isThrottled}
            onPress={() => runAction(undoAction)}
          />
        )
      }
      primary={
        <Button
          label={nextAction.label}
          icon={nextAction.icon}
          disabled={isThrottled}
          onPress={() => runAction(nextAction)}
        />
      }
    />
  );
};

export default DetailFooter;
