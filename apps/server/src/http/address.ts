import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber has a whole /64, so its addresses count as one. */
export const addressOf = ({ ip }: Pick<FastifyRequest, 'ip'>): string =>
  ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : 'unknown';
