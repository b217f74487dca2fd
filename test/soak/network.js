import { UserFacingError } from '@chalkbill/core';

const DROP_PROBABILITY = 0.15;
const REPEAT_PROBABILITY = 0.2;

/**
 * Holds every request and reply until `deliverMessage` picks it, in any order.
 * While `isReliable` is set, requests go straight to the server.
 */
export const createNetwork = ({ random, countEvent }) => {
  const messages = [];

  const sendRequest = handleRequest =>
    new Promise((resolve, reject) => {
      const failRequest = eventName => {
        countEvent(eventName);
        reject(new UserFacingError('timeout', 'The request timed out.'));
      };
      messages.push(async () => {
        if (random.nextBoolean(REPEAT_PROBABILITY)) {
          countEvent('repeated requests');
          messages.push(handleRequest);
        }
        if (random.nextBoolean(DROP_PROBABILITY)) {
          failRequest('dropped requests');
          return;
        }
        const reply = await handleRequest();
        messages.push(() =>
          random.nextBoolean(DROP_PROBABILITY)
            ? failRequest('dropped replies')
            : resolve(reply),
        );
      });
    });

  const network = {
    isReliable: true,
    hasMessages: () => messages.length > 0,
    sendRequest: handleRequest =>
      network.isReliable ? handleRequest() : sendRequest(handleRequest),
    deliverMessage: async () => {
      const index = random.nextInteger(0, messages.length - 1);
      if (index > 0) {
        countEvent('reordered messages');
      }
      const [deliver] = messages.splice(index, 1);
      await deliver();
    },
  };
  return network;
};
