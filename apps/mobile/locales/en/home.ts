export const home = {
  greeting: 'Namaste, {{name}}',
};
