import axios from 'axios';
import { API_URL } from './addresses';

/** The development server's routes for arranging test data: see server/dev/e2e_api/. */
export const devApi = axios.create({ baseURL: `${API_URL}/dev/api` });

devApi.interceptors.response.use(undefined, error => {
  const body = JSON.stringify(error.response?.data);
  throw new Error(`${error.config.url} failed: ${error.message} ${body}`);
});
