export const companyProblems = {
  site_name_taken: 'A site with this name already exists',
  site_not_yours: 'You cannot make entries at this site',
  site_archived: 'This site is no longer in use',
  already_member: 'This person is already a member or has an invite',
  not_a_customer: 'Choose a customer',
} as const;
