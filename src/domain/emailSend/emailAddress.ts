import { z } from 'zod';

const MAX_ADDRESS_LENGTH = 254;
const MAX_LOCAL_PART_LENGTH = 64;
/** Zero-width and direction marks, which an address copied from a contact or a page may carry. */
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;

// These three patterns accept the same addresses as the server's EmailAddressField.
const UNSUPPORTED_CHARACTER = /[^A-Za-z0-9._'+&=#/~@-]/u;
const LOCAL_PART = /^[^.]+(\.[^.]+)*$/;
const DOMAIN = /^([a-z\d]([a-z\d-]{0,61}[a-z\d])?\.)+([a-z][a-z-]{0,61}[a-z]|xn--[a-z\d]{1,59})$/i;

function cleanAddress(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim();
}

function findAddressError(address: string): string | null {
  const [localPart = '', domain, ...extraParts] = address.split('@');
  const unsupportedCharacter = UNSUPPORTED_CHARACTER.exec(address)?.[0];
  if (address === '') {
    return 'Enter an email address.';
  }
  if (domain === undefined) {
    return 'The address needs an @, like name@example.com.';
  }
  if (extraParts.length > 0) {
    return 'Enter one address, with one @.';
  }
  if (/[<>]/.test(address)) {
    return 'Enter the address alone, without a name or < >.';
  }
  if (/\s/.test(address)) {
    return 'Remove the space from the address.';
  }
  if (unsupportedCharacter) {
    return `The address cannot contain “${unsupportedCharacter}”.`;
  }
  if (address.length > MAX_ADDRESS_LENGTH || localPart.length > MAX_LOCAL_PART_LENGTH) {
    return `The address is too long. Use at most ${MAX_LOCAL_PART_LENGTH} characters before the @, and ${MAX_ADDRESS_LENGTH} in all.`;
  }
  if (!LOCAL_PART.test(localPart)) {
    return 'Check the part before the @, like name@example.com.';
  }
  return DOMAIN.test(domain) ? null : 'Check the part after the @, like name@example.com.';
}

function createAddressSchema({ isOptional }: { isOptional: boolean }): z.ZodString {
  return z
    .string()
    .overwrite(cleanAddress)
    .superRefine((address, context) => {
      const message = isOptional && address === '' ? null : findAddressError(address);
      if (message) {
        context.addIssue({ code: 'custom', message });
      }
    });
}

export const emailAddressSchema = createAddressSchema({ isOptional: false });
/** Also accepts an empty field. */
export const optionalEmailAddressSchema = createAddressSchema({ isOptional: true });
