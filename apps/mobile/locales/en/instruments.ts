export const instruments = {
  reminderTitle: 'Calibration due: {{name}}',
  reminderBody: '{{serial}} at {{site}} is due on {{date}}',
};
