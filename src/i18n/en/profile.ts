export const profile = {
  title: 'Profile',
  subtitle: 'Your account and settings',
  researcher: 'Researcher',
  curator: 'Curator',
  unverified: 'Email not verified',
  archiveGroup: 'Archive',
  editorDetail: 'Create, edit and publish records',
  accountGroup: 'Account',
};
