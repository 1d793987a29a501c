/** Merges react-query results for QueryState. `data` is an array, defined once every query has loaded. */
export const combineQueries = (...queries) => {
  const failedQuery = queries.find(({ isError }) => isError);
  const data = queries.map(query => query.data);
  return {
    data: data.includes(undefined) ? undefined : data,
    isError: Boolean(failedQuery),
    error: failedQuery?.error,
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
};
