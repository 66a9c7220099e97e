import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { browserDevice } from './device/browserDevice';

const phone = document.createElement('div');
phone.id = 'phone';
document.body.append(phone);

createRoot(phone).render(<App device={browserDevice} />);
