export const measurementScreens = {};
