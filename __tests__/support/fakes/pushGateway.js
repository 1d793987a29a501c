/** Records `registration` and `sends`. `deliverMessage` fires the handler, as the stream does. */
export const createFakePushGateway = () => {
  let handleMessage;
  const gateway = {
    registration: null,
    sends: [],
    register: registration => {
      gateway.registration = registration;
    },
    unregister: () => {
      gateway.registration = null;
    },
    onMessage: handler => {
      handleMessage = handler;
    },
    send: jest.fn(async (memberId, payload) => {
      gateway.sends.push({ memberId, payload });
    }),
    deliverMessage: message => handleMessage(message),
  };
  return gateway;
};
