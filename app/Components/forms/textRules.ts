import { FORMS } from '@Constants/strings/common';
import { fitsLength, lengthOf } from '@Utils/text';

interface TextRule {
  validate(text: string): true | string;
}

export const optionalText = (field: string, limit: number): TextRule => ({
  validate: (text) =>
    fitsLength(text.trim(), limit) || FORMS.tooLong(field, limit, lengthOf(text.trim())),
});

export const requiredText = (field: string, limit: number): TextRule => ({
  validate: (text) =>
    text.trim() ? optionalText(field, limit).validate(text) : FORMS.required(field),
});
