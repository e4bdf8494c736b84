import { createCanvas } from '@napi-rs/canvas';
import { describe, expect, it } from 'vitest';
import { prepareText, TYPEFACES } from '../../../src/generator/image/drawing/fonts.js';
import { drawText, layOutText, locateWords } from '../../../src/generator/image/drawing/text.js';

const BOX = { x: 60, y: 60, width: 900, height: 170 };
const STYLE = { typeface: TYPEFACES.script, maxFontSize: 132, color: 'black' };

function createContext() {
  return createCanvas(BOX.width + 2 * BOX.x, BOX.height + 2 * BOX.y).getContext('2d');
}

function renderText(text: string) {
  const context = createContext();
  drawText(context, text, BOX, STYLE);
  return context;
}

describe('drawText', () => {
  it.each([
    ['a short title', 'Jiffy'],
    ['a long title', 'a very long title that goes on '.repeat(10)],
    ['one long word', 'W'.repeat(300)],
    ['Chinese without spaces', '月亮上的猫和一只非常困惑的企鹅'.repeat(4)],
    ['Arabic', 'القطة التي أكلت القمر في الليل'],
    ['Thai without spaces', 'แมวที่กินดวงจันทร์ในคืนที่ฝนตกหนักมาก'],
    ['emoji', 'Party 🎉👩‍👩‍👧'],
  ])('keeps %s inside the box', (_, text) => {
    const context = renderText(text);
    const hasInk = () => context.canvas.data().some((value) => value > 0);
    expect(hasInk()).toBe(true);

    context.clearRect(BOX.x, BOX.y, BOX.width, BOX.height);

    expect(hasInk()).toBe(false);
  });

  // Two missing-glyph boxes would be identical.
  it.each([
    ['猫', '犬'],
    ['달', '별'],
    ['ж', 'ф'],
    ['ق', 'م'],
    ['ש', 'ל'],
    ['क', 'ल'],
    ['🎉', '🐙'],
  ])('has distinct glyphs for %s and %s', (first, second) => {
    expect(renderText(first).canvas.data().equals(renderText(second).canvas.data())).toBe(false);
  });
});

describe('prepareText', () => {
  it('transliterates a script that no bundled font has', () => {
    expect(prepareText('ქართული', TYPEFACES.story).text).toBe('kartuli');
  });

  it('treats combining accents like precomposed ones', () => {
    expect(prepareText('cafe\u0301', TYPEFACES.heavy)).toEqual(
      prepareText('café', TYPEFACES.heavy),
    );
  });
});

describe('locateWords', () => {
  function locateEachWord(text: string, fontSize: number) {
    const context = createContext();
    const block = layOutText(context, text, BOX, { ...STYLE, maxFontSize: fontSize });
    return locateWords(context, block, text.split(' ')).map(([box]) => box!);
  }

  it('follows repeated words onto the next line', () => {
    const boxes = locateEachWord('the last lighthouse the last lighthouse', 70);

    expect(boxes.map(({ y }) => y > boxes[0]!.y)).toEqual([false, false, false, true, true, true]);
  });

  it('runs from right to left in Arabic', () => {
    const [first, second] = locateEachWord('القطة التي', 70);

    expect(first!.x).toBeGreaterThan(second!.x);
  });
});
