export const isSecureLink = (url: string): boolean => /^https:\/\//i.test(url);

export const isMailLink = (url: string): boolean => /^mailto:/i.test(url);
