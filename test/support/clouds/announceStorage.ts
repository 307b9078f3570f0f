/** Tells the page of every stored key, as if another window had written it. */
export const announceStorage = () => {
  for (let index = 0; localStorage.key(index) !== null; index++) {
    window.dispatchEvent(Object.assign(new Event('storage'), { key: localStorage.key(index) }));
  }
};
