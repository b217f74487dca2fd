import { randomUUID } from 'node:crypto';
import { client } from './stack.js';

export const createEmailAddress = () =>
  `user-${randomUUID().slice(0, 13)}@example.com`;

export const createUser = ({
  email = createEmailAddress(),
  password = 'test-password',
} = {}) => client.signUpUser({ email, password });
