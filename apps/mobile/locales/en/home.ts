export const home = {
  greeting: 'Namaste, {{name}}',
  figures: 'Key figures',
  openOrders: 'Open orders',
  lowStock: 'Low stock',
  instrumentsDue: 'Instruments due',
  myOpenTasks: 'My open tasks',
};
