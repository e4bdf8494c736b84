import { createWordSet } from '../../src/generator/language/wordSet.js';

export const LABELLED_HEADLINE_COUNT = 300;

/** Model-labelled: the words of person names in the last 300 rows of headlines-dev.csv. */
export const HEADLINE_NAME_WORDS = createWordSet(`
  flynn trump cory booker bannon christopher wray james clapper kirsten gillibrand donald jeremy
  corbyn jared kushner ariana grande kelly putin corey lewandowski aso samantha bee ivanka roy
  moore theresa jeb bush hillary clinton spicer hitler sean cupp mattis ronny jackson devos erdogan
  arpaio comey manafort nicole mincey obama murphy christie lindsey graham steve macron george mike
  robert wilkie david shulkin corker martin shkreli mccain steele aleksei navalny sam nunberg mueller
  panetta gregg jarrett sally yates michael deripaska cindy hyde smith snooki buffett milo eric
  stormy daniels cohen cliven bundy menendez hannity melania jfk weiner sessions bob netanyahu blake
  farenthold maduro wolff john stossel nunes larry nassar jordyn wieber joe tim farron scaramucci
  alex azar romney michelle frank sinatra mugabe mika brzezinski kellyanne conway blasio tony
  mendoza schumer newt gingrich
`);
