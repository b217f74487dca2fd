// Requests carry photos and audio, so the log is bounded by size, not count.
const MAX_LOGGED_CHARACTERS = 50000000;

/**
 * Holds received requests and scripted replies. Both are selected by a
 * substring of the request, so tests that use unique text can run in parallel.
 */
export const createExchangeLog = () => {
  const entries = [];
  let loggedCharacters = 0;
  let scripts = [];

  return {
    recordRequest: (searchText, request) => {
      entries.push({ searchText, request });
      loggedCharacters += searchText.length;
      while (loggedCharacters > MAX_LOGGED_CHARACTERS) {
        loggedCharacters -= entries.shift().searchText.length;
      }
    },

    listRequests: match =>
      entries
        .filter(entry => entry.searchText.includes(match))
        .map(entry => entry.request),

    addScript: script => {
      if (typeof script.match !== 'string' || script.match === '') {
        throw new Error(
          `match must be a non-empty string; received ${script.match}.`,
        );
      }
      scripts.push({ times: 1, ...script });
    },

    takeScript: searchText => {
      const script = scripts.find(({ match }) => searchText.includes(match));
      if (script) {
        script.times -= 1;
        scripts = scripts.filter(({ times }) => times > 0);
      }
      return script;
    },
  };
};
