/** For sorting. In Hermes, localeCompare builds a native collator for each pair. */
export const alphabetically = new Intl.Collator().compare;
