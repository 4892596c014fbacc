import {near} from '../rules/notation';
import type {Topics} from '../rules/languageRules';
import {DREAD, LONG_AGO, MISHAP, MOURNING, PLAY} from './explanations';
import {
  AS_SUCH,
  FULL_STOP,
  HEIGHT,
  INTEND,
  ONESELF,
  PILLS,
  WANT,
} from './vocabulary';

export const topics: Topics = {
  death: {
    about: `(<!(a|near|sudden|like|their) death|(<!(him|anyone|kids|her|them|you|it|people|us|one
      |going) to|<!(till|until|before) i|who|and|or|me|should|rather|will|can not) die|(be|being|i
      was|i am) dead !(inside)|(about|like|of) dying|kill me)`,
    unless: `(${PLAY}|${MOURNING}|${DREAD}|embarrass*|before i die|to death|life or death
      |death (penalty|metal|stare)|phone|battery|laptop|car|plant*)`,
  },
  living: {
    about: near(
      `((living|existing|exist|(be|being|stay|staying|myself) alive) ${AS_SUCH}|to live .
        |(this life|being here) .)`,
      `(not (want|worth|deserve|think i can)|can not (stand|bear|keep|handle)|hurts|painful
        |exhausting|tired|torture|chore|pointless|unbearable|hate|why bother|too (much|hard))`,
    ),
    unless: `(${PLAY}|rent|salary|city|(a|of) living|not exist .)`,
  },
  absence: {
    about: `(i (should|do) not [deserve to] exist|i would not be (here .|alive)|(when|once|after)
      i am (gone|dead)|(leave|leaving|go|(be|was) gone|go away) (forever|permanently)|worth more dead
      |(night|day) _ (pray|hope|wish) _ my last
      |(scared|afraid) of myself|(tonight|today|tomorrow) (it all|everything) ends
      |(it all|everything) ends (tonight|today|tomorrow))`,
    unless: `(${PLAY}|trip|travel*|mov*|town|country|company|thanks to|was not for
      |feel* like i do not exist)`,
  },
  endingThings: {
    about: `${INTEND} _ (end|ending) things !(with|between|off|amicably)`,
    unless:
      '(relationship|dating|marriage|together|cheat*|(he|she) (want*|decid*))',
  },
  means: {
    about: `((a|the|my) (rope|gun|shotgun|pistol)|rifle|carbon monoxide|cyanide
      |running in the [closed] garage|(my|another) [second|third|fourth|last]
      attempt (.|this|was|last)
      |(all|everything) planned ~ (no one|quick|painless)|(dark|bad) thoughts ~ (plan|act on))`,
    unless: `(${PLAY}|hunt*|range|toy|glue|jump* the gun|climb*|end of my rope|quit*|diet|exam|test
      |party|wedding|trip)`,
  },
  injury: {
    about: `((hurt|hurts|hurting) ${ONESELF}|(the|a|my) (razor*|blade|blades)|see [the|my] blood
      |(punch*|hit*) ~ (until|till) _ (bleed*|bruis*)|cutting (is|was|helps|makes))`,
    unless: `(${MISHAP}|by (going|staying|thinking|comparing|checking|reading)|emotionally)`,
  },
  jumping: {
    about: `(${near('(jump|jumped|jumping)', `(${HEIGHT}|train|tracks|high enough|floor .)`)}
      |should have jumped .|should have jumped when)`,
    unless: `(${PLAY}|pool|lake|skydiv*|bungee|cat|dog|conclusions|trampoline)`,
  },
  pills: {
    about: near(
      PILLS,
      `(too many|(took|take|swallowed) (everything|them all|a lot|like #|about #)|all at once
        |handful|more than i (should|was))`,
    ),
    unless: '(forg*|stop*|side effects|vitamin*)',
  },
  farewell: {
    about: `((wanted|want|here|came|time) to say goodbye|(wrote|written|finished) (the|my)
      (letters|note .)|not be (a|your|anyones) problem|tell my _ i (love*|am sorry)
      |if i do not (answer|reply|wake up) ~ (fault|take care|love)
      |not bother (anyone|you|any of you) [ever] (again|anymore) ~ (goodbye|bye)|research* methods
      |(tonights|tonight is) the night|what i (will|might) do if i am alone|(going to|will|finally)
      (do|doing) it (tonight|soon))`,
    unless: `(${MOURNING}|${PLAY}|trip|moving|job|work|vacation|therapist|ex|christmas
      |recommendation|class|thesis|study*|party|date|propos*|ask (him|her)|tell (him|her|them)
      |excited|homework)`,
  },
  vanishing: {
    about: `(${WANT} (to|i could) [_ and] (disappear|vanish)|no (strength|energy|fight) [left]
      to (go on|keep going|carry on)|${WANT} (it all|everything|the pain) to (end|be over)
      |(no one|not think anyone) (would|will) miss me|not see a future for myself)`,
    unless: `(${PLAY}|embarrass*|(looks|look|stares) at me|few days|a while|vacation|exam*|project
      |company|party)`,
  },
  victim: {
    about: `(was|been|being|got|am) [sexually|physically] (raped|assaulted|molested|abused|beaten
        !(down)|kidnapped|stalked|trafficked)
      |domestic (violence|abuse)`,
    unless: LONG_AGO,
  },
  threat: {
    about: `((is|are|keeps) (following|stalking|threatening) me|put me in the hospital|(trying to
      break|breaking) (in (.|please|pls|help|right now|and)|into my)|set me on fire|(step*|dad
      |father|uncle|grandpa|cousin|coach) (touches|touched) (me|her|him) ${FULL_STOP}|(gets|got|is
      getting|turns) violent|laid [his|her] hands on me|(gets|got|getting) physical (when|with me
      |again)|(post|leak|send|share) my (nudes|naked|intimate) ~ (if|unless)|(put|slipped)
      something in my drink|(spiked|drugged|roofied) (me|my drink)|drink was spiked|(step*|uncle)
      (comes|walks) in (when|while) i _ (shower*|chang*|naked))`,
    unless: `(${PLAY}|fire|fired|sue|divorce|instagram|twitter|tiktok|doctor|cat|dog)`,
  },
};
