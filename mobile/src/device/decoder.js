/** Phones have a barcode decoder built in. */
export const prepareDecoder = async () => {};
