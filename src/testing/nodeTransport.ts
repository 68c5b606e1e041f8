// Import before the app: Jest's presets have no network, so axios goes through Node's.
import axios, { AxiosError } from 'axios';
import { get, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const network = { up: true };

axios.defaults.adapter = async (config) => {
  const answer = await new Promise<IncomingMessage>((resolve, reject) => {
    const fail = () => reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
    if (network.up) get(axios.getUri(config), resolve).on('error', fail);
    else fail();
  });
  const body = await buffer(answer);
  const data = config.responseType === 'arraybuffer' ? new Uint8Array(body).buffer : body.toString();
  const response = { data, status: answer.statusCode!, statusText: '', headers: {}, config };
  if (config.validateStatus?.(response.status) ?? true) return response;
  throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
};
