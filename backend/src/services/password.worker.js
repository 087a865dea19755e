import bcrypt from 'bcryptjs';

export const hash = ({ password, cost }) => bcrypt.hashSync(password, cost);

export const matches = ({ password, passwordHash }) =>
  bcrypt.compareSync(password, passwordHash) && !bcrypt.truncates(password);
