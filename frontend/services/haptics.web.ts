export const haptics = {
  press: () => {},
  success: () => {},
};
