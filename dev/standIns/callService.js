/** A browser keeps capturing in a background tab, so there is no service to start. */
export const createCallServiceStandIn = () => ({
  start: async () => {},
  stop: () => {},
});
