const KEY = 'feria.token';

export const saveToken = async token => localStorage.setItem(KEY, token);

export const clearToken = async () => localStorage.removeItem(KEY);

export const readToken = async () => localStorage.getItem(KEY);
