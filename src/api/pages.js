import { apiClient } from './client';

const MAX_PAGE_SIZE = 200;

/** Resolves to `{items, nextCursor}`. A roster responds with an array, and its cursor in a header. */
export const fetchPage = async (path, params) => {
  const { data, headers } = await apiClient.get(path, { params });
  return Array.isArray(data)
    ? { items: data, nextCursor: headers['next-cursor'] ?? null }
    : data;
};

/** Resolves to the items of every page from `cursor` on. */
export const fetchAllPages = async (path, cursor) => {
  const { items, nextCursor } = await fetchPage(path, {
    limit: MAX_PAGE_SIZE,
    cursor,
  });
  return nextCursor
    ? [...items, ...(await fetchAllPages(path, nextCursor))]
    : items;
};

/** Resolves to whether any item passes the filters in `params`. */
export const fetchHasMatch = async (path, params) =>
  (await fetchPage(path, { ...params, limit: 1 })).items.length > 0;

export const selectItems = ({ pages }) => pages.flatMap(page => page.items);
