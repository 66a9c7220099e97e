export const research = {
  title: 'Research',
  subtitle: 'Your private cases',
  empty: 'No cases yet',
  emptyAdvice: 'Find a wreck to study on the map or in the Archive.',
};
