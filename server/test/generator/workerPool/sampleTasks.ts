export function loopForever(): never {
  for (;;);
}

export function echoText(text: string): string {
  return text;
}
