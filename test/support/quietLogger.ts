jest.mock('firebase-functions/logger');
