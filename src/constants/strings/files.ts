export const fileStrings = {
  chooseFile: 'Choose a file',
  changeFile: 'Change file',
  refusedTitle: "We couldn't read that file",
  seeAll: 'See all',
  skipped: {
    csv: {title: 'Skipped rows', formatLocation: (rowNumber: number): string => `Row ${rowNumber}`},
    vcard: {
      title: 'Skipped cards',
      formatLocation: (cardNumber: number): string => `Card ${cardNumber}`,
    },
  },
};
