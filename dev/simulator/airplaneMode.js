const AIRPLANE_FAULTS = ['location', 'restroomSource'];

export const isAirplaneMode = faults =>
  AIRPLANE_FAULTS.every(name => faults[name]);

export const setAirplaneMode = (simulator, isEnabled) =>
  AIRPLANE_FAULTS.forEach(name => simulator.setFault(name, isEnabled));
