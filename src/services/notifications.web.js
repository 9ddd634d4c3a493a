// A page cannot set a notification for later, so in a browser there are none.

export const createNotifications = () => ({ ask: async () => false, replace() {} });
