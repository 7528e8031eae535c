// Fails a test that calls `console.error`. A test that expects the call replaces the recorder:
// `jest.spyOn(console, 'error').mockImplementation(() => undefined)`.
const { format } = require('node:util');

let errorMessages = [];

beforeEach(() => {
  errorMessages = [];
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'error').mockImplementation((...parameters) => errorMessages.push(format(...parameters)));
});

afterEach(() => {
  if (errorMessages.length > 0) {
    throw new Error(`Unexpected console.error (${errorMessages.length} in total). The first:\n${errorMessages[0]}`);
  }
});
