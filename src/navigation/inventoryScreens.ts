export const inventoryTabs = {};

export const inventoryScreens = {};
