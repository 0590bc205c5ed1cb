export const industryStrings = {
  label: 'Industry',
  placeholder: 'Choose or type one',
  search: 'Search or add an industry',
  none: 'No industry',
  all: 'All industries',
  formatUseTyped: (industry: string): string => `Use “${industry}”`,
};
