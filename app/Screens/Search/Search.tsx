// PENDING
const Search = (): null => null;

export default Search;
