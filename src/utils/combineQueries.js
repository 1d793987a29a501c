/**
 * Merges react-query results for QueryState. `data` is an array, defined once every query has
 * loaded. The paging state is that of the first query.
 */
export const combineQueries = (...queries) => {
  const failedQuery = queries.find(({ isError }) => isError);
  const data = queries.map(query => query.data);
  return {
    ...queries[0],
    data: data.includes(undefined) ? undefined : data,
    isError: Boolean(failedQuery),
    error: failedQuery?.error,
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
};
