// What makes an alarming word innocent.
export const PLAY = `(lol|lmao|haha*|funny|hilarious|movie|film|show|book|novel|game|games|song
    |character|episode|meme|news|nightmare*|dreamt|dreamed)`;
export const MOURNING = `(<!(i|had|have) died|passed|grief|griev*|mourn*|lost (my|our|a)|(the|my
  |this|a) loss|miss (him|her|them|my)|death of|(his|her|their|dads|moms|mums|fathers|mothers
  |husbands|wifes|sons|brothers|sisters|friends) death|the funeral|loved one*|passing|bereave*|the
  deaths|anniversary|widow*|cancer|hospice|terminal|(is|are) dying|grand*)`;
export const DREAD =
  '(afraid|scared|fear*|terrif*|panic*|phobia|hypochondr*|anxiety|anxious|worr*|obsess*)';
export const MISHAP = `(cook*|kitchen|shav*|beard|accident*|fell|fall|falling|gym|deadlift*|lifting
  |sprain*|exercis*|workout|sport*|bike|knee|ankle|shoulder|test|period|grass|craft*|tattoo*
  |nicked|finger|cat|kitten|tripped|slipped|bumped|surgery|acne|eczema|mosquito*)`;
export const ERRAND = `(trip|travel*|vacation|holiday*|graduation|moving|flight*|driving to|sunset
  |wedding|party|resign*|office|boss|meeting|exam|exams|presentation|interview|homework|exercise
  |mortgage|declutter*|prescri*|run* out|pharmacy|refill|surgery|cooking|cleaning|reschedul*|next
  (week|session)|see you (on|next|then)|excited)`;
/** Why someone careful asks what is dangerous. */
export const CAUTION = `(dog|dogs|cat|cats|puppy|pet|pets|vet|rats|mice|weeds|toddler|childproof*
  |accidentally|by (accident|mistake)|afraid|terrified|worried|paranoid|side effect*|allerg*|covid
  |virus|vaccin*|doctor (said|says|told|warned))`;
/** The everyday things that people say they cannot bear. */
export const STRAIN = `(job|jobs|work|working|workload|boss|manager|coworker*|colleague*|shift*
  |deadline*|career|school|class|classes|exam*|study*|semester|thesis|homework|project
  |relationship|marriage|argu*|fights|roommate*|neighbo*|noise|traffic|commute|heat|diet|workout
  |gym|rent|bills|lockdown|pandemic|quarantine|pace|schedule|caregiv*|in laws|vacation|a break)`;
/** Abuse that is over is for therapy, and no emergency. */
export const LONG_AGO = `(as a (child|kid|teen*|little|young)|when (i|she|he) was (a (child|kid
  |teen*)|young*|little|#)|years ago|childhood|growing up|in (the|my) past .|survivor*|history of)`;
