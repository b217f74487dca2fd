export class SettingError extends Error {
  name = 'SettingError';
}

/** Reads a Firebase param or secret, and throws if it is unset or blank. */
export const requireSetting = parameter => {
  const value = parameter.value();
  if (value.trim() === '') {
    throw new SettingError(`Required setting ${parameter.name} is not set.`);
  }
  return value;
};

/** Maps an object of params and secrets to their required values. */
export const requireSettings = parameters =>
  Object.fromEntries(
    Object.entries(parameters).map(([key, parameter]) => [
      key,
      requireSetting(parameter),
    ]),
  );
