export const purchasing = {
  priceLists: 'Price lists',
  supplier: 'Supplier',
  noSupplier: 'No supplier',
  search: {
    label: 'Search by code or words',
    noLists: 'No price lists yet',
    noListsHint: 'Import a supplier’s CSV file under More › Price lists.',
    askOffice: 'The office can import your suppliers’ lists. Until then, type the item in.',
    noMatchesHint: 'Try fewer words, or part of the code.',
    refine: 'Type more to find other items.',
    downloading: 'Downloading the latest list from {{names}}…',
    notDownloaded: 'The latest list from {{names}} downloads when this phone is back online.',
  },
};
