export const receivableProblems = {
  person_or_site: 'Choose a person or a site',
  same_party: 'Choose someone other than the one who owes',
  overpayment: 'This is more than the {{owed}} still owed',
  already_received: 'The full amount has already been received',
  overpaid_meanwhile: 'Another payment was just recorded, so this is more than is still owed',
  below_received: 'The amount cannot be less than the {{received}} already received',
} as const;
