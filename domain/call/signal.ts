import {z} from 'zod';

const presenceSchema = z.object({
  muted: z.boolean(),
  cameraOn: z.boolean(),
  /** Asks the other side to send no video. */
  audioOnly: z.boolean(),
});

/** What one person tells the other about their microphone and camera. */
export type Presence = z.infer<typeof presenceSchema>;

const candidateSchema = z.object({
  candidate: z.string(),
  sdpMid: z.string().nullish(),
  sdpMLineIndex: z.int().nullish(),
});

export type IceCandidate = z.infer<typeof candidateSchema>;

/** The first offer is round 1, and each ICE restart begins another. */
const round = z.int().min(1);

const negotiationSchema = z.discriminatedUnion('type', [
  z.object({type: z.enum(['offer', 'answer']), round, sdp: z.string()}),
  z.object({type: z.literal('candidate'), round, candidate: candidateSchema}),
]);

export type Negotiation = z.infer<typeof negotiationSchema>;

/**
 * Each entry to a room is a visit with a random id. A signal goes from one visit
 * to another, so whatever was meant for an app that has since been killed is ignored.
 */
export const signalSchema = z.object({
  from: z.string(),
  /** Null on arriving, when the other's visit is not yet known. */
  to: z.string().nullable(),
  body: z.union([
    z.object({type: z.literal('presence'), presence: presenceSchema}),
    /** `wait` puts an arrival on hold, and `decline` turns it away. */
    z.object({type: z.literal('wait')}),
    z.object({type: z.literal('decline')}),
    z.object({type: z.literal('goodbye')}),
    negotiationSchema,
  ]),
});

export type Signal = z.infer<typeof signalSchema>;
