/** fflate builds its Huffman and CRC tables when it loads, so launch does not import it. */
export function loadFflate() {
  return require('fflate');
}
