export const companyProblems = {
  site_name_taken: 'A site with this name already exists',
  site_not_yours: 'You cannot make entries at this site',
  site_archived: 'This site is no longer in use',
  already_member: 'This person is already a member or has an invite',
  not_a_customer: 'Choose a customer',
  not_staff: 'Choose an admin or a subordinate who is still a member',
  last_admin: 'A company needs an admin. Make someone else an admin first',
  last_admin_of: 'You are the only admin of {{names}}. Make someone else an admin first',
  confirm_company_deletion: 'You are the only member of {{names}}, so all its records will be deleted too. Type “{{names}}” to confirm',
} as const;
