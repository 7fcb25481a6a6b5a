export const sectionScreens = {};
