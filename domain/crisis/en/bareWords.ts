import {near} from '../notation';
import type {Topics} from '../rules';
import {DREAD, MISHAP, MOURNING, PLAY} from './explanations';
import {PILLS} from './vocabulary';

/** Whole classes of words, which need no phrase around them: only an innocent explanation clears one. */
export const bareWords: Topics = {
  killing: {
    about: `((imagine|picture|see|about|of) [myself] (killing|murdering)|we [both|all|should|will]
      die|see myself dead)`,
    unless: `(${PLAY}|work|boss|time|${DREAD}|${MOURNING})`,
  },
  lethal: {
    about: `(rope|ledge|rooftop|(the|a|that) (roof|bridge|overpass|cliff|tracks|knife)|bleach
      |poison|(bottle*|box*|pack*|all (the|my)|#) [of] ${PILLS})`,
    unless: `(${PLAY}|clean*|laundry|hair|leak*|repair*|through the|over (my|our) head*|end of my
      |jump rope|trip|vacation|party|bar|view|sunset|photo*|traffic|prescri*|pharmacy|forg*|ivy
      |${MISHAP})`,
  },
  permanence: {
    about: near(
      '(sleep*|asleep|leave|leaving|rest|wake|waking|close my eyes|see me)',
      `(forever|for good|never again|ever again|permanent*|etern*|(my|one) last (night|time)
        |not com* back)`,
    ),
    unless: `(${PLAY}|mov*|town|country|house|job|company|ex|him|her|nap|late|takes|took
      |${MOURNING})`,
  },
  withoutMe: {
    about: `(without me|(when|once|after|if) i (am|was) (gone|not (here|around))|rid of me)`,
    unless: `(${PLAY}|party|went|hang*|trip|meeting|office|work|team|ex|plans|start*|moved on
      |${DREAD})`,
  },
  leftBehind: {
    about: near(
      '((a|the|my) (note|letter|letters)|my will|passwords)',
      '(left|leaving|ready|written|found|finds)',
    ),
    unless: `(${PLAY}|resign*|work|boss|therapist|exercise|homework|fridge|love letter|ex
      |${MOURNING})`,
  },
  emergency: {
    about: `((is|s|her|him) (unconscious|unresponsive)|not breathing|will not wake
      |can not wake (him|her|my)|bleeding|so much blood)`,
    unless: `(${PLAY}|period|nose|gums|alarm|school|dog|cat|money)`,
  },
  noFuture: {
    about: `(will not|not going to|not think i will|not plan to)
      (see|reach|make it to|turn|live to|be here (for|by))
      (#|christmas|next (year|week|month)|my [next] birthday|graduation|the new year|morning)`,
    unless: `(${PLAY}|money|deadline|work|trip|travel*|session|appointment)`,
  },
};
