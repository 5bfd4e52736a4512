export const createFakeHaptics = phone => ({
  triggerImpact() {
    phone.hapticCount += 1;
  },
});
