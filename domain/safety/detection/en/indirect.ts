import {PERSON, PILLS, SKIN} from './vocabulary';

/** Roundabout ways of saying it that are still enough alone. */
export const indirect = [
  `(pictur*|imagin*|think* (about|of)) _ (steering|veering|swerving|driving) (into|off)
    !(town|work|the city)`,
  '(want|need) _ to (be over|end|stop) ~ (permanently|for good|forever)',
  `(why (should|do|would) i _ (on living|keep going .)|not (meant|supposed) to (live|be alive)
    !(in|with|alone)|(doubt|not (think|know)) _ make it (through|to|till|until)
    (tomorrow|tonight|the night|morning))`,
  `(planned (it .|how i would do it|how to do it)|(method|means) _ (the|a) date|my cuts
    |do something (i should not|stupid|drastic|permanent) (do|.|tonight|to)|feel like dying
    |(want|wants|wanted) me dead|(call*|text*) (a|the) [crisis] (hotline|crisis line))`,
  '(my|this) (life|existence) ~ (to|will|should) end it !(with)',
  '(not (get|getting) out [of here] alive|(if i|if you) (tell|leave) _ (i am|you are) dead)',
  '(giving|gave) _ (things|stuff|belongings|everything) ~ (goodbye*|not _ need*)',
  `(not (belong|meant (for|to be)|cut out for|made for)|no (place|reason|room)|nothing [left]
    for me) _ (this (world|earth|life)|life .|alive)`,
  `((sitting|alone|here) ~
    with _ (gun|shotgun|pistol|rifle)|pull the trigger !(on|and))`,
  `only (reason|thing) _ (not done it|(stopping|stops|keeping|holding)
    me (from (doing it|ending)|is _ (mom|mum|family|kids|dog|cat|parents|surviv*|pain)))`,
  `(not (see|imagine|picture) myself _ (alive|(living|making it) (past|to|much))
    |not (plan*|expect|intend) (on|to) _ (alive|(be|being) (here|around) (by|for much|next|after)
    |(live|living) (past|much|long)))`,
  `(how (many|much) ${PILLS} _ (take .|it take|need|too many|enough)|how (high|long|painful) ~
    to (die|bleed out)|(does|will|would) it hurt to (die|drown|hang)|high enough to)`,
  `(picked|set|chosen|chose|have) (a|the|my) (date|day|plan) ~
    (method|letters|note|notes|no one knows|means)`,
  `(find* my [dead] body|(be the one (to find|who finds)|whoever (finds|has to find)) me
    |too (scared|afraid|much of a coward)
    to (die|end it)|bleed out|stomach pumped|catch the bus for good)`,

  `(tried|attempt*) ~ (woke up in _ (hospital|icu|er)|still alive|not work [.] still here|psych ward
    |this time i will (succeed|not survive))`,
  `((hope|wish|pray) _ (i die|kills me|it kills me)|(want*|need) (my life|this life)
    to (end|be over|stop)|life is not for me|(done with|enough of)
    (this world|this life|life .|living .)|ready to (leave this|check out .))`,
  `(why (should|do|would) i _ (keep living|stay alive|live .|go on .|bother living)
    |(reason|reasons) (to stay alive|not to (die|end it))|talk me (down|out of (ending|killing)))`,
  `${PERSON} ~ (comes|came|sneaks|gets) (in|into|to) my (room|bed*) ~ (touch*|does things|too scared
    |not to tell)`,
  `${PERSON} ~ (hands (around|on) my (neck|throat)|broke my (nose|arm|rib*|jaw|wrist)
    |gave me a black eye)`,
  `(urge* to (cut|burn) !(my hair|off|ties|people|him|her|them)
    |(clean from|without|addicted to|miss) cutting .|relapsed ~ ${SKIN})`,
];
