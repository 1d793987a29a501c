export const createFakeSharing = () => ({ shareText: jest.fn(async () => {}) });
