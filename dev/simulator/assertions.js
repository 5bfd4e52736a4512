export const createServiceError = (code, message) =>
  Object.assign(new Error(message), { code });

export function assertNoFault(faults, name) {
  if (faults[name]) {
    throw createServiceError('SIMULATED_FAULT', `fault ${name} is enabled`);
  }
}

export function assertGranted(phone, name) {
  if (!phone.isGranted(name)) {
    throw createServiceError(
      'PERMISSION_DENIED',
      `permission ${name} is ${phone.state.permissions[name]}`,
    );
  }
}

export function assertGreaterThan(parameterName, value, bound) {
  if (!(value > bound)) {
    throw new RangeError(
      `${parameterName} must be greater than ${bound}, received ${value}`,
    );
  }
}

export function assertOneOf(parameterName, value, allowedValues) {
  if (!allowedValues.includes(value)) {
    const expected = allowedValues.join(', ');
    throw new RangeError(
      `${parameterName} must be one of ${expected}, received ${value}`,
    );
  }
}
