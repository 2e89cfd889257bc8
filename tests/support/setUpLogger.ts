// Tests read log lines from `logger.<level>.mock.calls`.
jest.mock('utils/logger', () => ({logger: {debug: jest.fn(), info: jest.fn(), warn: jest.fn(), error: jest.fn()}}));
